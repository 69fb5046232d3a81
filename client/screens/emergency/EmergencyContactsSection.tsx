import type { ReactElement } from "react";

import { GroupLabel } from "@/components/GroupLabel";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useLease, useOwnMembership, useRecords } from "@/hooks/use-lease";
import { PhoneButtons } from "@/screens/common/PhoneButtons";
import { listRoster } from "@/screens/members/roster";
import { isManager } from "@shared/rules/roles";

interface EmergencyContactsSectionProps {
  /** Prefills each text message. */
  message: string;
}

interface ContactRowProps extends EmergencyContactsSectionProps {
  name: string;
  phoneNumber: string | null;
}

function ContactRow({
  name,
  phoneNumber,
  message,
}: ContactRowProps): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={phoneNumber || "No phone number"}
      trailing={
        phoneNumber ? (
          <PhoneButtons
            name={name}
            phoneNumber={phoneNumber}
            textBody={message}
          />
        ) : undefined
      }
    />
  );
}

export function EmergencyContactsSection({
  message,
}: EmergencyContactsSectionProps): ReactElement {
  const { ownerId } = useLease();
  const { userId, emergencyContactName, emergencyContactPhone } =
    useOwnMembership();
  const managers = listRoster(useRecords("memberships"), ownerId).filter(
    (membership) => isManager(membership) && membership.userId !== userId,
  );

  return (
    <>
      {managers.length > 0 && (
        <>
          <GroupLabel title="Managers" />
          <RowGroup>
            {managers.map(({ id, displayName, phone }) => (
              <ContactRow
                key={id}
                name={displayName}
                phoneNumber={phone}
                message={message}
              />
            ))}
          </RowGroup>
        </>
      )}
      {emergencyContactPhone ? (
        <>
          <GroupLabel title="Your emergency contact" />
          <RowGroup>
            <ContactRow
              name={emergencyContactName || "Emergency contact"}
              phoneNumber={emergencyContactPhone}
              message={message}
            />
          </RowGroup>
        </>
      ) : null}
    </>
  );
}
