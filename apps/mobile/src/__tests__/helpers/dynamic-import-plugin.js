/** Rewrites import(), which Metro implements and Jest's CommonJS runtime does not, to require(). */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      );
    },
  },
});
