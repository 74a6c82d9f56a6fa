import { createContext } from "react";
import type { ColorScheme } from "@/lib/theme/colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");
