import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
} from "react-native-maps";

import {
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
  type SatelliteMapProps,
} from "@/adapters/map";
import { BRAND_COLORS, MAP_COLORS } from "@/constants/theme";
import type { Coordinate } from "@shared/records/base";

import { PhoneMapMarker } from "./PhoneMapMarker";

const BOUNDARY_STROKE = { strokeColor: BRAND_COLORS.blaze, strokeWidth: 3 };

function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Google's satellite imagery. Mounting it in a build without an API key crashes the app. */
export function PhoneSatelliteMap({
  requestedCamera,
  viewport,
  boundary,
  markers,
  bottomInset,
  onCameraChange,
  onPress,
  onLongPress,
  onReady,
}: SatelliteMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() => convertToNativeCamera(viewport));
  const vertices = boundary.map(convertToLatLng);
  // The bottom padding lifts Google's logo; an equal top padding keeps the camera at the view's center.
  const padding = { top: bottomInset, bottom: bottomInset, left: 0, right: 0 };

  useEffect(() => {
    if (isReady && requestedCamera)
      mapRef.current?.animateCamera(convertToNativeCamera(requestedCamera));
  }, [isReady, requestedCamera]);

  function handleMapReady(): void {
    setIsReady(true);
    onReady();
  }

  async function handleRegionChangeComplete(): Promise<void> {
    const camera = await mapRef.current?.getCamera();
    if (camera?.zoom === undefined) return;
    onCameraChange({
      center: convertToCoordinate(camera.center),
      zoom: camera.zoom,
    });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      mapPadding={isReady ? padding : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press")
          onPress(convertToCoordinate(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) =>
        onLongPress(convertToCoordinate(nativeEvent.coordinate))
      }
    >
      {/* A polygon with fewer than 3 vertices can crash iOS. */}
      {vertices.length >= 3 && (
        <Polygon
          {...BOUNDARY_STROKE}
          coordinates={vertices}
          fillColor={MAP_COLORS.boundaryFill}
          tappable={false}
        />
      )}
      {vertices.length === 2 && (
        <Polyline {...BOUNDARY_STROKE} coordinates={vertices} />
      )}
      {markers.map((marker) => (
        <PhoneMapMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
