import type { Profile } from "@shared/records/membership";

import type { DemoLogin } from "./accounts";
import type { Demo } from "./demo";

/** 555-0100 to 555-0199 are reserved for fiction. The guest and the empty lease's manager have no details. */
const PROFILES: [DemoLogin, Partial<Profile>][] = [
  [
    "owner",
    {
      phone: "325-555-0114",
      emergencyContactName: "Carol Keller",
      emergencyContactPhone: "325-555-0115",
    },
  ],
  [
    "manager",
    {
      phone: "830-555-0127",
      emergencyContactName: "Tom Bauer",
      emergencyContactPhone: "830-555-0163",
    },
  ],
  [
    "member",
    {
      phone: "512-555-0138",
      emergencyContactName: "Beth Sutton",
      emergencyContactPhone: "512-555-0171",
    },
  ],
  [
    "dale",
    {
      phone: "325-555-0142",
      emergencyContactName: "Joanne Walker",
      emergencyContactPhone: "325-555-0186",
    },
  ],
  [
    "marisol",
    {
      phone: "210-555-0153",
      emergencyContactName: "Luis Ortega",
      emergencyContactPhone: "210-555-0109",
    },
  ],
  [
    "travis",
    {
      phone: "254-555-0166",
      emergencyContactName: "Kayla Boone",
      emergencyContactPhone: "254-555-0120",
    },
  ],
  [
    "ray",
    {
      phone: "325-555-0179",
      emergencyContactName: "Darlene Hollis",
      emergencyContactPhone: "325-555-0194",
    },
  ],
];

export async function seedProfiles(demo: Demo): Promise<void> {
  for (const [login, profile] of PROFILES)
    await demo.sendRequest(demo.users[login], "PATCH", "/account", profile);
}
