import { randomUUID } from "node:crypto";

import type { Channel } from "@shared/records/message";

import type { DemoLogin } from "./accounts";
import { getDemoInstant } from "./dates";
import type { Demo } from "./demo";
import type { SceneName } from "./photo-scenes/draw-scene";

type DemoMessage = [
  dayOffset: number,
  time: string,
  author: DemoLogin,
  text: string,
  scene?: SceneName,
];

const ANNOUNCEMENTS: DemoMessage[] = [
  [
    -12,
    "19:05",
    "owner",
    "The rancher is moving cattle into the south pasture. Leave every gate the way you found it.",
  ],
  [
    -4,
    "08:30",
    "manager",
    "The county road gate has a new combination. It's in Documents.",
  ],
  [
    -1,
    "18:10",
    "owner",
    "The creek crossing is washed out. Take the pipeline road until we get rock on it at the next work weekend.",
  ],
];

const CAMP_MESSAGES: DemoMessage[] = [
  [
    -3,
    "19:40",
    "ray",
    "Fire's going and the chili is on. Bring a bowl.",
    "campfire",
  ],
  [-3, "19:52", "travis", "Ten minutes out. Need anything from town?"],
  [-3, "19:53", "ray", "Ice and crackers."],
  [-2, "07:12", "marisol", "Worth the alarm.", "sunrise"],
  [-2, "10:26", "guest", "Saw my first bobcat. Thanks for having me, y'all."],
  [-1, "12:41", "dale", "Look who's back at the Crossing.", "trailCamera"],
  [-1, "12:48", "member", "That's the split-brow ten. He's put on some mass."],
  [0, "05:35", "marisol", "North wind all day. Eli and I will take Oat Patch."],
  [0, "05:36", "marisol", "Coffee's on."],
];

async function seedMessage(
  demo: Demo,
  channel: Channel,
  [dayOffset, time, author, text, scene]: DemoMessage,
): Promise<void> {
  const user = demo.users[author];
  const mediaId = randomUUID();
  await demo.sendMutation(
    user,
    "message.create",
    { id: randomUUID(), channel, text, mediaId: scene && mediaId },
    getDemoInstant(dayOffset, time),
  );
  if (scene) await demo.uploadPhoto(user, mediaId, scene);
}

export async function seedMessages(demo: Demo): Promise<void> {
  for (const message of ANNOUNCEMENTS)
    await seedMessage(demo, "announce", message);
  for (const message of CAMP_MESSAGES) await seedMessage(demo, "camp", message);
}
