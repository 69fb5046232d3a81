import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useController, type FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/form/field-props";
import { FieldLayout } from "@/components/form/FieldLayout";
import { IconButton } from "@/components/IconButton";
import { PHOTO_COLORS, SPACE } from "@/constants/theme";
import { useUserServices } from "@/hooks/use-services";
import type { PhotoFields } from "@shared/records/base";

import { PhotoSourceTile } from "./PhotoSourceTile";
import { RecordPhoto } from "./RecordPhoto";
import { usePhotoPicker } from "./use-photo-picker";

interface PhotoFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends FieldProps<TValues, TOutput> {
  /** The record that the form edits, so that its uploaded photo shows. */
  record?: PhotoFields;
}

/** The form value is a `mediaId` or null. Putting the id in a mutation is enough to upload the photo. */
export function PhotoField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  record,
}: PhotoFieldProps<TValues, TOutput>): ReactElement {
  const { discardDraftPhoto } = useUserServices();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const mediaId: string | null = value ?? null;

  function handleChange(nextMediaId: string | null): void {
    onChange(nextMediaId);
    if (mediaId !== null) void discardDraftPhoto(mediaId);
  }

  const { openCamera, openLibrary, isSaving, cameraModal } =
    usePhotoPicker(handleChange);

  return (
    <FieldLayout
      label={label}
      hint={isSaving ? "Saving photo…" : hint}
      error={error?.message}
    >
      {mediaId === null ? (
        <View style={styles.row}>
          <PhotoSourceTile
            icon="camera"
            label="Take photo"
            hasError={Boolean(error)}
            isDisabled={isSaving}
            onPress={openCamera}
          />
          <PhotoSourceTile
            icon="images"
            label="Choose photo"
            hasError={Boolean(error)}
            isDisabled={isSaving}
            onPress={openLibrary}
          />
        </View>
      ) : (
        <View>
          <RecordPhoto
            mediaId={mediaId}
            photoUrl={record?.mediaId === mediaId ? record.photoUrl : null}
            variant="hero"
            label="View photo"
          />
          <View style={[styles.row, styles.actions]}>
            <IconButton
              icon="camera"
              label="Retake photo"
              variant="translucent"
              isDisabled={isSaving}
              onPress={openCamera}
              style={styles.action}
            />
            <IconButton
              icon="images"
              label="Choose another photo"
              variant="translucent"
              isDisabled={isSaving}
              onPress={openLibrary}
              style={styles.action}
            />
            <IconButton
              icon="trash"
              label="Remove photo"
              variant="translucent"
              isDisabled={isSaving}
              onPress={() => handleChange(null)}
              style={styles.action}
            />
          </View>
        </View>
      )}
      {cameraModal}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  actions: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
  action: { backgroundColor: PHOTO_COLORS.overlay },
});
