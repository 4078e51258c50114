import { type ReactNode, useState } from "react";
import { ScrollView, TextInput, View } from "react-native";
import { useDebounce } from "use-debounce";

import { ItemList } from "@/components/cards/ItemList";
import { KindChips } from "@/components/feeds/KindChips";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useSearch } from "@/hooks/search/useSearch";
import { useAppearance } from "@/hooks/ui/useAppearance";
import type { ItemKind } from "@/lib/item";
import { limits } from "@/lib/limits";

const TYPING_PAUSE_MS = 80;

function SearchField({ value, onChange }: { value: string; onChange: (text: string) => void }) {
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

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState("");
  const [kinds, setKinds] = useState<ItemKind[]>([]);
  const [query] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const pages = useSearch({ query, kinds });

  const header = (
    <>
      <Header title="Search" />
      <View className="w-full max-w-column self-center">
        <SearchField value={typed} onChange={setTyped} />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5 py-2"
        >
          <KindChips kinds={kinds} onChange={setKinds} />
        </ScrollView>
      </View>
    </>
  );
  const empty = query ? (
    <EmptyState
      icon="telescope-outline"
      title="No results"
      message={`Nothing matches “${query}”. Try fewer words${kinds.length > 0 ? " or more kinds" : ""}.`}
    />
  ) : (
    <EmptyState
      icon="search"
      title="Find anything"
      message="Search the whole text of everything you've saved, even offline."
    />
  );
  return (
    <Screen header={header}>
      {/* The key starts each new search at its top. */}
      <ItemList key={`${kinds} ${query}`} pages={pages} query={query} empty={empty} />
    </Screen>
  );
}
