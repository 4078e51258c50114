import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

const variants = {
  screenTitle: "text-[24px] leading-[28px] font-black uppercase tracking-[-1px]",
  title: "text-[20px] leading-[24px] font-black uppercase tracking-[-0.5px]",
  /** Saved content's own title or name, which is never uppercased. */
  display: "text-[24px] leading-[30px] font-black tracking-[-0.5px]",
  headline: "text-[18px] leading-[23px] font-black tracking-[-0.5px]",
  name: "text-[16px] leading-[20px] font-black tracking-[-0.25px]",
  label: "text-[15px] leading-[20px] font-black tracking-[-0.25px]",
  lead: "text-[18px] leading-[28px] font-medium",
  body: "text-[15px] leading-[22px] font-medium",
  small: "text-[13px] leading-[20px]",
  smallBold: "text-[13px] leading-[20px] font-bold",
  hint: "text-[12px] leading-[17px] font-medium",
  count: "text-[11px] leading-[15px] font-black",
  button: "text-[12px] leading-[16px] font-black uppercase tracking-[1px]",
  caption: "text-[10px] leading-[14px] font-black uppercase tracking-[1px]",
  section: "text-[10px] leading-[14px] font-black uppercase tracking-[2px]",
};

const tones = {
  title: "text-title",
  body: "text-body",
  muted: "text-muted",
  accent: "text-accent",
  danger: "text-danger",
  warning: "text-warning",
  success: "text-success",
  onFill: "text-onFill",
};

type TextVariant = keyof typeof variants;
export type Tone = keyof typeof tones;

/** Large type grows less with the system's text size, so that a word still fits on a line. */
const mostGrowth: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.5 };

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({
  variant = "body",
  tone = "title",
  className = "",
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth[variant]}
      className={`${variants[variant]} ${tones[tone]} ${className}`}
      {...props}
    />
  );
}
