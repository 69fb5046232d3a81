import { Stack } from "@/navigation/stack";
import type { DocumentKind } from "@shared/records/document";

import { DocumentFormScreen } from "./DocumentFormScreen";
import { DocumentScreen } from "./DocumentScreen";
import { DocumentsScreen } from "./DocumentsScreen";

export type DocumentRoutes = {
  Documents: undefined;
  Document: { documentId: string };
  /** Edits `documentId`, or starts a new document from `kind` and `standId`. */
  DocumentForm: { documentId?: string; kind?: DocumentKind; standId?: string };
};

export const documentBrowseScreens = (
  <>
    <Stack.Screen name="Documents" component={DocumentsScreen} />
    <Stack.Screen name="Document" component={DocumentScreen} />
  </>
);

export const documentFullScreens = (
  <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
);
