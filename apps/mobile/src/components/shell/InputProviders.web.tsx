// Both providers wrap native views that a browser does not have.
export { Fragment as InputProviders } from "react";
