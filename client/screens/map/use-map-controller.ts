import { useState } from "react";
import { useStore } from "zustand";

import type { MapCamera, MapViewport, Size } from "@/adapters/map";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useServices } from "@/hooks/use-services";
import type { Coordinate } from "@shared/records/base";
import type { Property } from "@shared/records/lease";

import { computeFitCamera, computeRevealCamera } from "./projection";
import { listActiveStands } from "./properties/property-summary";
import { getStateCamera } from "./state-camera";
import { useSatelliteView, type SatelliteView } from "./use-satellite-view";

/** Close enough to tell neighboring stands apart. */
const FOCUS_ZOOM = 16;
/** Clears the controls along the top and bottom, and a pin's height above its coordinate. */
const FIT_PADDING = { top: 112, bottom: 80, horizontal: 28 };
/** Clears a pin and its name. */
const PIN_PADDING = { top: 68, bottom: 36, horizontal: 64 };

interface MapControllerOptions {
  property: Property;
  /** The height that the tab bar covers. */
  bottomInset?: number;
  /** The initial center. Without it the map fits the whole property. */
  initialFocus?: Coordinate;
}

export interface MapController {
  /** Null until the map has been laid out. */
  viewport: MapViewport | null;
  requestedCamera: MapCamera | null;
  bottomInset: number;
  satelliteView: SatelliteView;
  setSize(size: Size): void;
  reportCamera(camera: MapCamera): void;
  requestCamera(camera: MapCamera): void;
  focusCoordinate(coordinate: Coordinate): void;
  /** Pans only if the pin at `coordinate` is not fully inside the view above `coveredHeight`. */
  revealPin(coordinate: Coordinate, coveredHeight: number): void;
  fitProperty(): void;
}

/** Holds the camera outside the map, so that it survives a switch between the satellite and plain maps. */
export function useMapController({
  property,
  bottomInset = 0,
  initialFocus,
}: MapControllerOptions): MapController {
  const lease = useLease();
  const leaseStands = useRecords("stands");
  const stands = listActiveStands(leaseStands, property.id);
  const hasExtent = property.boundary.length > 0 || stands.length > 0;
  // Only a property with no extent needs the fix, which would re-render the screen every second.
  const fix = useStore(useServices().locationStore, (location) =>
    hasExtent ? null : location.fix,
  );
  const satelliteView = useSatelliteView();
  const [size, setSize] = useState<Size | null>(null);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [isRequested, setIsRequested] = useState(false);
  const [initialCameraSource, setInitialCameraSource] = useState<
    "property" | "fix" | "state"
  >();

  const viewport = camera && size && { ...camera, ...size };

  function requestCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    setIsRequested(true);
  }

  function reportCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    setIsRequested(false);
  }

  function focusCoordinate({ lat, lng }: Coordinate): void {
    requestCamera({
      center: { lat, lng },
      zoom: Math.max(camera?.zoom ?? 0, FOCUS_ZOOM),
    });
  }

  function revealPin(coordinate: Coordinate, coveredHeight: number): void {
    const padding = {
      ...PIN_PADDING,
      bottom: PIN_PADDING.bottom + coveredHeight,
    };
    if (viewport)
      requestCamera(computeRevealCamera(coordinate, viewport, padding));
  }

  function fitProperty(): void {
    const padding = {
      ...FIT_PADDING,
      bottom: FIT_PADDING.bottom + bottomInset,
    };
    if (size && hasExtent)
      requestCamera(
        computeFitCamera([...property.boundary, ...stands], size, padding),
      );
    else if (fix) focusCoordinate(fix);
    else requestCamera(getStateCamera(lease.state));
  }

  // A new property opens on its state, then moves once to the first fix and once to its first stand.
  if (size && initialCameraSource !== "property") {
    if (initialFocus || hasExtent) {
      setInitialCameraSource("property");
      if (initialFocus) focusCoordinate(initialFocus);
      else fitProperty();
    } else if (
      !initialCameraSource ||
      (initialCameraSource === "state" && fix)
    ) {
      setInitialCameraSource(fix ? "fix" : "state");
      fitProperty();
    }
  }

  return {
    viewport,
    requestedCamera: isRequested ? camera : null,
    bottomInset,
    satelliteView,
    setSize,
    reportCamera,
    requestCamera,
    focusCoordinate,
    revealPin,
    fitProperty,
  };
}
