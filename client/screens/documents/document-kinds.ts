import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { DocumentKind } from "@shared/records/document";

interface DocumentKindStyle {
  label: string;
  groupTitle: string;
  icon: IconName;
  tone: Tone;
  titleExample: string;
}

export const DOCUMENT_KIND_STYLES: Record<DocumentKind, DocumentKindStyle> = {
  rules: {
    label: "Rules",
    groupTitle: "Rules",
    icon: "book",
    tone: "success",
    titleExample: "Club rules",
  },
  gate: {
    label: "Gate code",
    groupTitle: "Gate codes",
    icon: "keypad",
    tone: "warning",
    titleExample: "Front gate",
  },
  emergency: {
    label: "Emergency",
    groupTitle: "Emergency",
    icon: "medkit",
    tone: "danger",
    titleExample: "Nearest hospital",
  },
  other: {
    label: "Other",
    groupTitle: "Other",
    icon: "document-text",
    tone: "info",
    titleExample: "Closing up camp",
  },
};
