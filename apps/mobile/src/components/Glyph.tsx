import { useColors } from "@/hooks/use-colors";
import type { IconComponent } from "@/lib/icons";
import { ICON_SIZE } from "@/lib/theme/tokens";

interface GlyphProps {
  icon: IconComponent;
  size?: keyof typeof ICON_SIZE;
  color?: string;
}

const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** A decorative icon. The control or text beside it carries the meaning. */
export function Glyph({ icon: Icon, size = "medium", color }: GlyphProps) {
  const colors = useColors();
  return (
    <Icon
      aria-hidden
      size={ICON_SIZE[size]}
      color={color ?? colors.onSurfaceVariant}
      strokeWidth={1.8}
      style={FIXED_SIZE_STYLE}
    />
  );
}
