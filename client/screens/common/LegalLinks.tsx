import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextLink } from "@/components/TextLink";
import { SPACE } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-services";
import { useSharing } from "@/hooks/use-sharing";

export function LegalLinks(): ReactElement {
  const { legalUrls } = useAdapters();
  const { openUrl } = useSharing();

  return (
    <View style={styles.row}>
      <TextLink label="Terms of Use" onPress={() => openUrl(legalUrls.terms)} />
      <TextLink
        label="Privacy Policy"
        onPress={() => openUrl(legalUrls.privacy)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACE.xxl,
  },
});
