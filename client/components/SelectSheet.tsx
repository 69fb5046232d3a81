import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { SearchInput } from "@/components/SearchInput";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { SPACE } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-content-inset";
import { matchesSearchQuery } from "@/lib/text-search";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

export interface SelectOption<TValue = string> {
  value: TValue;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectSheetProps<TValue> {
  title: string;
  options: readonly SelectOption<TValue>[];
  value: TValue | undefined;
  onSelect: (value: TValue) => void;
  onClose: () => void;
}

/** A single-choice sheet, open while mounted. A long list gets a search input. */
export function SelectSheet<TValue>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectSheetProps<TValue>): ReactElement {
  const [query, setQuery] = useState("");
  const bottomInset = useBottomInset();

  function renderOption(option: SelectOption<TValue>): ReactElement {
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-label={option.label}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        isChecked={option.value === value}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet
        title={title}
        subtitle={
          options.length === 0 ? "Nothing to choose from yet." : undefined
        }
        onClose={onClose}
      >
        <View style={styles.shortList}>{options.map(renderOption)}</View>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={title}
      layout="list"
      onClose={onClose}
      header={
        <SearchInput label="Search" value={query} onChangeText={setQuery} />
      }
    >
      <FlatList
        data={options.filter((option) =>
          matchesSearchQuery(
            `${option.label} ${option.description ?? ""}`,
            query,
          ),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={{
          paddingTop: SPACE.sm,
          paddingBottom: bottomInset + SPACE.lg,
        }}
        ListEmptyComponent={
          <AppText tone="secondary" align="center" style={styles.emptyText}>
            Nothing matches “{query.trim()}”.
          </AppText>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -SPACE.lg },
  emptyText: { padding: SPACE.xxl },
});
