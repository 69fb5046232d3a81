import { useState } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";
import type { z } from "zod";

import { useLease } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { pickChangedFields } from "@/lib/changed-fields";
import {
  hasValidSeasonDates,
  leaseSettingsSchema,
  SEASON_DATES_MESSAGE,
} from "@shared/mutations/lease";

const formSchema = leaseSettingsSchema.refine(hasValidSeasonDates, {
  path: ["seasonEnd"],
  error: SEASON_DATES_MESSAGE,
});

type LeaseSettings = z.output<typeof formSchema>;

/** A form over all of the lease's settings. Each screen shows a few, and saving sends only the changed ones. */
export function useSettingsForm(): {
  control: Control<LeaseSettings, unknown, LeaseSettings>;
  handleSave: () => Promise<void>;
} {
  const [initialValues] = useState<LeaseSettings>(useLease());
  const enqueueMutation = useEnqueueMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });
  const handleSave = useSaveHandler(form, "Settings saved", (values) =>
    enqueueMutation("lease.update", pickChangedFields(values, initialValues)),
  );
  return { control: form.control, handleSave };
}
