import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { useAppearance } from "@/hooks/ui/useAppearance";
import { limits } from "@/lib/limits";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props {
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ value, onChange }: Props): ReactNode {
  const { palette } = useAppearance();
  return (
    <View className="mx-5 flex-row items-center gap-3 rounded-3xl border border-edge bg-control pl-5 pr-1">
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label="Search your saves"
        placeholder="Words, people or sites"
        placeholderTextColor={palette.muted}
        selectionColor={palette.accentBase}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={limits.urlLength}
        className="min-h-12 min-w-0 flex-1 p-0 text-[16px] font-medium text-title outline-none"
        value={value}
        onChangeText={onChange}
      />
      {value !== "" && (
        <IconButton isBare icon="close-circle" label="Clear" onPress={() => onChange("")} />
      )}
    </View>
  );
}
