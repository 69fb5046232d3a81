import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/AppText";
import { FieldMessage } from "@/components/form/FieldMessage";
import { IconButton } from "@/components/IconButton";
import { MIN_TOUCH_SIZE, RADII, SPACE, TEXT_STYLES } from "@/constants/theme";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { usePalette } from "@/hooks/use-palette";
import { useUserServices } from "@/hooks/use-services";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import { usePhotoPicker } from "@/screens/photos/use-photo-picker";
import type { Channel } from "@shared/records/message";

import type { Draft } from "./use-draft";

const INPUT_LABELS: Record<Channel, string> = {
  camp: "Message",
  announce: "Announcement",
};

interface ComposerProps {
  channel: Channel;
  draft: Draft;
}

export function Composer({
  channel,
  draft: { text, mediaId, setText, setMediaId },
}: ComposerProps): ReactElement {
  const palette = usePalette();
  const { adapters, discardDraftPhoto } = useUserServices();
  const enqueueMutation = useEnqueueMutation();
  const { openCamera, openLibrary, isSaving, cameraModal } =
    usePhotoPicker(setMediaId);
  const [error, setError] = useState<string | null>(null);
  // Send then stays in place, so that the second tap of a double tap does not open the camera.
  const [hasSentMessage, setHasSentMessage] = useState(false);
  const isEmpty = text.trim() === "" && mediaId === null;

  function handleChangeText(nextText: string): void {
    setError(null);
    setText(nextText);
  }

  const handleSend = useSingleFlight(async () => {
    const result = await enqueueMutation("message.create", {
      id: adapters.createId(),
      channel,
      text,
      mediaId,
    });
    if (result.status === "rejected") {
      setError(result.reason);
      return;
    }
    setHasSentMessage(true);
    handleChangeText("");
    setMediaId(null);
  });

  function handleRemovePhoto(photoId: string): void {
    setMediaId(null);
    void discardDraftPhoto(photoId);
  }

  return (
    <View style={styles.container}>
      {mediaId !== null && (
        <View style={styles.attachment}>
          <RecordPhoto mediaId={mediaId} photoUrl={null} label="View photo" />
          <AppText variant="smallStrong" tone="secondary" style={styles.fill}>
            Photo attached
          </AppText>
          <IconButton
            icon="close"
            label="Remove photo"
            onPress={() => handleRemovePhoto(mediaId)}
          />
        </View>
      )}
      {error !== null && <FieldMessage error={error} />}
      <View style={styles.row}>
        <View
          style={[
            styles.field,
            { backgroundColor: palette.card, borderColor: palette.inputBorder },
          ]}
        >
          <TextInput
            multiline
            // Keeps a long placeholder from wrapping.
            numberOfLines={text === "" ? 1 : undefined}
            aria-label={INPUT_LABELS[channel]}
            placeholder={INPUT_LABELS[channel]}
            placeholderTextColor={palette.placeholder}
            cursorColor={palette.primary}
            value={text}
            onChangeText={handleChangeText}
            style={[styles.input, { color: palette.text }]}
          />
          {mediaId === null && (
            <>
              <IconButton
                icon="image-outline"
                label="Choose photo"
                variant="ghost"
                isDisabled={isSaving}
                onPress={openLibrary}
              />
              <IconButton
                icon="camera-outline"
                label="Take photo"
                variant="ghost"
                isDisabled={isSaving}
                onPress={openCamera}
              />
            </>
          )}
        </View>
        {(!isEmpty || hasSentMessage) && (
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="primary"
            isDisabled={isSaving || isEmpty}
            onPress={handleSend}
          />
        )}
      </View>
      {cameraModal}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  attachment: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACE.sm },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    borderWidth: 1,
    borderRadius: RADII.xl,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 128,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: 14,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
