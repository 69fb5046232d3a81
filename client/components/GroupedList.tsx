import type { ReactElement } from "react";
import {
  SectionList,
  type SectionListData,
  type SectionListProps,
} from "react-native";

import { useListLayoutProps } from "@/hooks/use-list-layout";

import { GroupLabel } from "./GroupLabel";

interface GroupedListProps<Item, Section> extends SectionListProps<
  Item,
  Section
> {
  getSectionTitle: (section: SectionListData<Item, Section>) => string;
  hasFloatingButton?: boolean;
}

/** A screen's scrolling body, with a `GroupLabel` above each section. Empty sections are omitted. */
export function GroupedList<Item, Section>({
  sections,
  getSectionTitle,
  hasFloatingButton,
  ...listProps
}: GroupedListProps<Item, Section>): ReactElement {
  const layoutProps = useListLayoutProps({ hasFloatingButton });

  return (
    <SectionList<Item, Section>
      {...layoutProps}
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={({ section }) => (
        <GroupLabel title={getSectionTitle(section)} />
      )}
      stickySectionHeadersEnabled={false}
      {...listProps}
    />
  );
}
