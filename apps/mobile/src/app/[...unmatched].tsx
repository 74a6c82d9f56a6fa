import { NotFoundScreen } from "@/components/NotFoundScreen";

// A catch-all rather than +not-found, which renders outside the root layout and its age gate.
export default function UnmatchedRoute() {
  return <NotFoundScreen subject="Page" />;
}
