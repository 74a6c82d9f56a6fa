import { defineConfig } from "tsup";

export default defineConfig({
  entry: ["src/index.ts"],
  format: "esm",
  target: "node20",
  clean: true,
  // Workspace packages export TypeScript source, which Node cannot load.
  noExternal: [/^@valinch\//],
});
