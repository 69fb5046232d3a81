import { createContext, type ComponentType } from "react";

import type { DatePickerProps } from "@/adapters/date-picker";

export const DatePickerContext = createContext<{
  DatePicker: ComponentType<DatePickerProps>;
} | null>(null);
