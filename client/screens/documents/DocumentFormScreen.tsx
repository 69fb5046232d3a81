import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import type { z } from "zod";

import { ChipGroup } from "@/components/ChipGroup";
import { FieldLayout } from "@/components/form/FieldLayout";
import { FormContent } from "@/components/form/FormContent";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { useRecord } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { useAdapters } from "@/hooks/use-services";
import { pickChangedFields } from "@/lib/changed-fields";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { StandField } from "@/screens/common/StandField";
import { createDocumentSchema } from "@shared/mutations/document";
import { DOCUMENT_KINDS, type DocumentKind } from "@shared/records/document";

import { DOCUMENT_KIND_STYLES } from "./document-kinds";

const formSchema = createDocumentSchema.omit({ id: true });

const KIND_OPTIONS = DOCUMENT_KINDS.map((kind) => ({
  value: kind,
  ...DOCUMENT_KIND_STYLES[kind],
}));

export function DocumentFormScreen({
  route,
}: ScreenProps<"DocumentForm">): ReactElement {
  const {
    documentId,
    kind: initialKind = "rules",
    standId = null,
  } = route.params;
  const document = useRecord("documents", documentId);
  const gate = useRecord("stands", standId);
  const { createId } = useAdapters();
  const enqueueMutation = useEnqueueMutation();
  const [initialValues] = useState<z.input<typeof formSchema>>(
    document ?? {
      kind: initialKind,
      title: gate?.name ?? "",
      body: "",
      membersOnly: initialKind === "gate",
      standId,
    },
  );
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });
  const { control, setValue } = form;
  const kind = useWatch({ control, name: "kind" });
  const isGate = kind === "gate";

  function handleKindChange(nextKind: DocumentKind): void {
    if (nextKind === kind) return;
    setValue("kind", nextKind, { shouldDirty: true });
    setValue("standId", nextKind === "gate" ? initialValues.standId : null);
    if (nextKind === "gate") setValue("membersOnly", true);
    // A saved document opens to guests only through the switch.
    if (nextKind === "emergency" && !documentId) setValue("membersOnly", false);
  }

  const handleSave = useSaveHandler(form, "Document saved", (values) =>
    documentId
      ? enqueueMutation("document.update", {
          id: documentId,
          ...pickChangedFields(values, initialValues),
        })
      : enqueueMutation("document.create", { id: createId(), ...values }),
  );

  return (
    <LeaseScreenLayout title={documentId ? "Edit document" : "New document"}>
      <FormContent
        control={control}
        submitLabel="Save document"
        onSubmit={handleSave}
      >
        <FieldLayout label="Kind">
          <ChipGroup
            label="Kind"
            options={KIND_OPTIONS}
            value={kind}
            onSelect={handleKindChange}
          />
        </FieldLayout>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder={DOCUMENT_KIND_STYLES[kind].titleExample}
        />
        {isGate && (
          <StandField
            control={control}
            name="standId"
            label="Gate"
            standType="gate"
            noneLabel="Not on the map"
            hint="The code shows on that gate's card."
          />
        )}
        <TextField
          control={control}
          name="body"
          label={isGate ? "Code and notes" : "Text"}
          hint={
            isGate
              ? "Put the code alone on the first line to show it large."
              : "Phone numbers get a call button."
          }
          multiline
          style={!isGate && styles.longText}
        />
        <SwitchField
          control={control}
          name="membersOnly"
          label="Members only"
          hint="Turn this on to keep it from guests."
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  longText: { minHeight: 180 },
});
