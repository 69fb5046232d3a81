import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { SPACE } from "@/constants/theme";

import { SearchSheet } from "./SearchSheet";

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
    <SearchSheet
      title={title}
      searchLabel="Search"
      items={options}
      getKey={(option) => String(option.value)}
      getSearchText={({ label, description = "" }) => `${label} ${description}`}
      renderItem={renderOption}
      renderEmptyState={(query) => (
        <AppText tone="secondary" align="center" style={styles.emptyText}>
          Nothing matches “{query.trim()}”.
        </AppText>
      )}
      initialNumToRender={15}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -SPACE.lg },
  emptyText: { padding: SPACE.xxl },
});
