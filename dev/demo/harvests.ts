import { randomUUID } from "node:crypto";

import type { MutationPayload } from "@shared/mutations/mutation";

import type { DemoLogin } from "./accounts";
import { getDemoDate } from "./dates";
import type { Demo } from "./demo";
import type { SceneName } from "./photo-scenes/draw-scene";
import type { DemoStandName } from "./stand-list";

const ANIMALS = {
  buck: { species: "whitetail", sex: "m" },
  doe: { species: "whitetail", sex: "f" },
  boar: { species: "hog", sex: "m" },
  sow: { species: "hog", sex: "f" },
  gobbler: { species: "turkey", sex: "m" },
} as const;

type DemoHarvest = [
  dayOffset: number,
  login: DemoLogin,
  animal: keyof typeof ANIMALS,
  weightLb: number,
  standName: DemoStandName,
  details?: {
    points?: number;
    spreadIn?: number;
    scene?: SceneName;
    review?: Omit<MutationPayload<"harvest.review">, "id">;
  },
];

const APPROVAL = {
  reviewStatus: "approved",
  reviewNote: "Old cull buck off the camera list. Glad he's out.",
} as const;

const FIRST_TAG_NUMBER = 48201;

const DEMO_HARVESTS: DemoHarvest[] = [
  [-420, "owner", "buck", 158, "Windmill", { points: 9, spreadIn: 16 }],
  [-405, "member", "doe", 92, "Oat Patch"],
  [-391, "marisol", "doe", 88, "Sendero"],
  [-377, "ray", "boar", 190, "Tank Feeder"],
  [-61, "travis", "doe", 96, "Oat Patch"],
  [-54, "ray", "buck", 151, "Windmill", { points: 7, review: APPROVAL }],
  [-47, "manager", "gobbler", 19.5, "Mesquite Flat", { scene: "turkey" }],
  [-40, "member", "doe", 101, "Creek Bottom", { scene: "doe" }],
  [-33, "travis", "doe", 89, "Sendero"],
  [-26, "owner", "buck", 149, "Pipeline Tower", { points: 8, spreadIn: 15 }],
  [-19, "guest", "boar", 215, "Tank Feeder", { scene: "hog" }],
  [-12, "dale", "buck", 122, "Creek Bottom", { points: 6, spreadIn: 12.5 }],
  [-6, "travis", "doe", 94, "Live Oak", { scene: "doe" }],
  [-5, "member", "sow", 135, "Sendero"],
  [
    -1,
    "marisol",
    "buck",
    172,
    "Oat Patch",
    { points: 10, spreadIn: 18.25, scene: "buck" },
  ],
];

async function seedHarvest(
  demo: Demo,
  [dayOffset, login, animal, weightLb, standName, details = {}]: DemoHarvest,
  tagNumber: string,
): Promise<void> {
  const { scene, review, ...antlerFields } = details;
  const { species, sex } = ANIMALS[animal];
  const hunter = demo.users[login];
  const id = randomUUID();
  const mediaId = randomUUID();
  await demo.sendMutation(hunter, "harvest.create", {
    ...antlerFields,
    id,
    species,
    sex,
    weightLb,
    date: getDemoDate(dayOffset),
    standId: demo.getStandId(standName),
    tagNumber: species === "whitetail" ? tagNumber : "",
    mediaId: scene ? mediaId : null,
  });
  if (scene) await demo.uploadPhoto(hunter, mediaId, scene);
  if (review)
    await demo.sendMutation(demo.users.owner, "harvest.review", {
      id,
      ...review,
    });
}

export async function seedHarvests(demo: Demo): Promise<void> {
  await demo.sendMutation(demo.users.owner, "harvestRule.update", {
    minPoints: 8,
    doeQuotaPerMember: 2,
  });
  for (const [index, harvest] of DEMO_HARVESTS.entries())
    await seedHarvest(demo, harvest, `MLD-${FIRST_TAG_NUMBER + index}`);
}
