import { memo, useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

import type { MapMarker } from "@/adapters/map";

/** Long enough for the content's layout, SVG and icon font to draw. */
const VIEW_TRACKING_DURATION_MS = 1000;

interface PhoneMapMarkerProps {
  marker: MapMarker;
}

export const PhoneMapMarker = memo(function PhoneMapMarker({
  marker: { coordinate, frame, zIndex, content, label, onPress },
}: PhoneMapMarkerProps): ReactElement {
  // A tracked marker is redrawn continuously, which slows the map.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsTracking(false),
      VIEW_TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: coordinate.lat, longitude: coordinate.lng }}
      anchor={{ x: -frame.x / frame.width, y: -frame.y / frame.height }}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      accessibilityLabel={label}
      tappable={onPress !== undefined}
      onPress={onPress}
    >
      {/* Android sizes the bitmap from the first child, so that view must not be flattened. */}
      <View
        collapsable={false}
        style={{ width: frame.width, height: frame.height }}
      >
        {content}
      </View>
    </Marker>
  );
});
