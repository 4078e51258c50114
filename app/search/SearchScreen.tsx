import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useDebounce } from "use-debounce";

import { ItemList } from "@/components/cards/ItemList";
import { KindChips } from "@/components/feeds/KindChips";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { useSearch } from "@/hooks/search/useSearch";
import type { ItemKind } from "@/lib/item";

const TYPING_PAUSE_MS = 80;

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
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center gap-2 px-5 py-2"
      >
        <KindChips kinds={kinds} onChange={setKinds} />
      </ScrollView>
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
