import { useState, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { GroupedList } from "@/components/GroupedList";
import { SearchInput } from "@/components/SearchInput";
import { useCanManage, useRecords } from "@/hooks/use-lease";
import { compareDocuments } from "@/lib/name-order";
import { matchesSearchQuery } from "@/lib/text-search";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { DOCUMENT_KINDS } from "@shared/records/document";

import { DOCUMENT_KIND_STYLES } from "./document-kinds";
import { DocumentRow } from "./DocumentRow";

export function DocumentsScreen({
  navigation,
}: ScreenProps<"Documents">): ReactElement {
  const documents = useRecords("documents");
  const canManage = useCanManage();
  const [query, setQuery] = useState("");
  const hasDocuments = documents.length > 0;

  const matchingDocuments = documents
    .filter(({ title, body }) => matchesSearchQuery(`${title} ${body}`, query))
    .sort(compareDocuments);
  const sections = DOCUMENT_KINDS.map((kind) => ({
    key: kind,
    title: DOCUMENT_KIND_STYLES[kind].groupTitle,
    data: matchingDocuments.filter((document) => document.kind === kind),
  }));

  return (
    <LeaseScreenLayout title="Documents">
      <GroupedList
        sections={sections}
        renderItem={({ item }) => <DocumentRow document={item} />}
        getSectionTitle={(section) => section.title}
        initialNumToRender={15}
        hasFloatingButton={canManage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          hasDocuments ? (
            <SearchInput
              label="Search documents"
              value={query}
              onChangeText={setQuery}
            />
          ) : null
        }
        ListEmptyComponent={
          hasDocuments ? (
            <EmptyState
              illustration="documents"
              title="Nothing matches"
              message="Try another word from the title or the text."
              action={{ label: "Show everything", onPress: () => setQuery("") }}
            />
          ) : (
            <EmptyState
              illustration="documents"
              title="No documents yet"
              message={
                canManage
                  ? "Add your rules, gate codes and emergency information. They open with no signal."
                  : "Rules and emergency information show up here once a manager adds them."
              }
            />
          )
        }
      />
      {canManage && (
        <FloatingActionButton
          icon="add"
          label="Add document"
          onPress={() => navigation.navigate("DocumentForm", {})}
        />
      )}
    </LeaseScreenLayout>
  );
}
