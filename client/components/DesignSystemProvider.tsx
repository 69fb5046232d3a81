import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";

import type { DatePickerProps } from "@/adapters/date-picker";
import { DatePickerContext } from "@/components/form/date-picker-context";
import {
  createOverlayStore,
  OverlayContext,
} from "@/components/overlay/overlay-store";
import { OverlayHost } from "@/components/overlay/OverlayHost";

interface DesignSystemProviderProps {
  DatePicker: ComponentType<DatePickerProps>;
  children: ReactNode;
}

/** Belongs inside `SafeAreaProvider` and `KeyboardProvider`, and outside the navigation container. */
export function DesignSystemProvider({
  DatePicker,
  children,
}: DesignSystemProviderProps): ReactElement {
  const [overlayStore] = useState(createOverlayStore);
  return (
    <DatePickerContext value={{ DatePicker }}>
      <OverlayContext value={overlayStore}>
        <OverlayHost>{children}</OverlayHost>
      </OverlayContext>
    </DatePickerContext>
  );
}
