import type { ComponentProps, ReactNode } from "react";
import { Text as Inline } from "react-native";

import { Text } from "@/components/ui/Text";
import { useOpenLink } from "@/hooks/app/useOpenLink";
import { splitAtLinks } from "@/lib/splitAtLinks";

import { directionOf } from "./itemLook";

interface Props extends Omit<ComponentProps<typeof Text>, "children"> {
  text: string | null;
  isRightToLeft?: boolean;
  hasLiveLinks?: boolean;
}

/** Text from a source, in its own direction. With no text it draws nothing. */
export function SavedText({ text, isRightToLeft, hasLiveLinks, ...props }: Props): ReactNode {
  const openLink = useOpenLink();
  if (!text) return null;

  const withLinks = () =>
    splitAtLinks(text).map(({ text, link }, index) =>
      link ? (
        <Inline
          key={index}
          role="link"
          className="text-accent underline"
          onPress={() => openLink(link)}
        >
          {text}
        </Inline>
      ) : (
        text
      ),
    );
  return (
    <Text style={directionOf(text, isRightToLeft)} {...props}>
      {hasLiveLinks ? withLinks() : text}
    </Text>
  );
}
