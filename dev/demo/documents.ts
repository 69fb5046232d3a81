import { randomUUID } from "node:crypto";

import type { LeaseDocument } from "@shared/records/document";

import { getDemoInstant } from "./dates";
import type { Demo } from "./demo";
import type { DemoStandName } from "./stand-list";

interface DemoDocument extends Pick<
  LeaseDocument,
  "kind" | "title" | "membersOnly"
> {
  paragraphs: string[];
  dayOffset: number;
  gateName?: DemoStandName;
}

const DEMO_DOCUMENTS: DemoDocument[] = [
  {
    kind: "rules",
    title: "Club rules",
    membersOnly: false,
    dayOffset: -120,
    paragraphs: [
      "1. Check in before you leave the truck, and check out when you're back. If you don't, we come looking.",
      "2. Guns are unloaded in camp, in vehicles and while you climb.",
      "3. Wear a harness in every ladder stand and tower.",
      "4. No driving the back roads from 30 minutes before sunrise until 9:30, or in the last two hours of light.",
      "5. Log every deer, with its tag number, before it leaves the property.",
      "6. Leave each gate the way you found it. The cattle belong to the landowner.",
    ],
  },
  {
    kind: "rules",
    title: "Bringing a guest",
    membersOnly: false,
    dayOffset: -118,
    paragraphs: [
      "One guest per member, and none on opening weekend. A guest's deer counts against the member who brought them.",
      "Anyone under 17 sits with an adult.",
    ],
  },
  {
    kind: "gate",
    title: "County Road Gate",
    gateName: "County Road Gate",
    membersOnly: true,
    dayOffset: -21,
    paragraphs: [
      "4471",
      "Lock ours back into the chain, not around the pipeline company's. Spin the dials.",
    ],
  },
  {
    kind: "gate",
    title: "East Gate",
    gateName: "East Gate",
    membersOnly: true,
    dayOffset: -21,
    paragraphs: ["0826", "Push the shackle in before you pull."],
  },
  {
    kind: "emergency",
    title: "Who to call",
    membersOnly: false,
    dayOffset: -95,
    paragraphs: [
      "For an injury or a fire, call 911 first. Then send someone to County Road Gate to lead them in.",
      "Sheriff: (325) 555-0110\nGame warden: (325) 555-0134\nLandowner, Mrs. Avery: (325) 555-0167",
    ],
  },
  {
    kind: "emergency",
    title: "Nearest hospital",
    membersOnly: false,
    dayOffset: -95,
    paragraphs: [
      "Brady, 28 miles. Turn right out of County Road Gate, then go north on US 87.",
      "A helicopter can land in the oat patch. Watch the power line on its east side.",
    ],
  },
  {
    kind: "other",
    title: "Closing up camp",
    membersOnly: true,
    dayOffset: -60,
    paragraphs: [
      "Shut off the propane and the well pump, and drain the outside faucet if a freeze is coming.",
      "Haul out your trash. The cook shack key hangs behind the rain gauge.",
    ],
  },
];

export async function seedDocuments(demo: Demo): Promise<void> {
  for (const { paragraphs, dayOffset, gateName, ...fields } of DEMO_DOCUMENTS) {
    await demo.sendMutation(
      demo.users.owner,
      "document.create",
      {
        ...fields,
        id: randomUUID(),
        body: paragraphs.join("\n\n"),
        standId: gateName && demo.getStandId(gateName),
      },
      getDemoInstant(dayOffset, "19:30"),
    );
  }
}
