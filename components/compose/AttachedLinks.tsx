import type { ReactNode } from "react";
import { View } from "react-native";

import { LinkBox } from "@/components/item/LinkBox";
import { Spinner } from "@/components/ui/Spinner";
import type { LinkPreview } from "@/lib/item";

import { RemoveBadge } from "./RemoveBadge";

interface Props {
  links: LinkPreview[];
  loadingUrls: string[];
  onRemove: (url: string) => void;
}

export function AttachedLinks({ links, loadingUrls, onRemove }: Props): ReactNode {
  return links.map((link) => (
    <View key={link.url} className="-mr-2">
      <RemoveBadge label={`Remove ${link.title ?? link.url}`} onPress={() => onRemove(link.url)}>
        <LinkBox link={link} />
        {loadingUrls.includes(link.url) && (
          <View className="absolute bottom-2 right-4">
            <Spinner label="Loading the preview" />
          </View>
        )}
      </RemoveBadge>
    </View>
  ));
}
