import { useState, type ReactElement } from "react";
import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { SPACE } from "@/constants/theme";
import { matchesSearchQuery } from "@/lib/text-search";

import { BottomSheet } from "./BottomSheet";
import { SearchInput } from "./SearchInput";

interface SearchSheetProps<Item> {
  title: string;
  subtitle?: string;
  searchLabel: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  renderEmptyState: (query: string) => ReactElement;
  initialNumToRender?: number;
  onClose: () => void;
}

/** A sheet with a search input above a virtualized list, open while mounted. */
export function SearchSheet<Item>({
  searchLabel,
  items,
  getKey,
  getSearchText,
  renderItem,
  renderEmptyState,
  initialNumToRender,
  ...sheetProps
}: SearchSheetProps<Item>): ReactElement {
  const safeAreaInsets = useSafeAreaInsets();
  const [query, setQuery] = useState("");

  return (
    <BottomSheet
      {...sheetProps}
      layout="list"
      header={
        <SearchInput
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <FlatList
        data={items.filter((item) =>
          matchesSearchQuery(getSearchText(item), query),
        )}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={initialNumToRender}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingTop: SPACE.sm,
          paddingBottom: safeAreaInsets.bottom + SPACE.lg,
        }}
        ListEmptyComponent={renderEmptyState(query)}
      />
    </BottomSheet>
  );
}
