import { randomUUID } from "node:crypto";

import { deriveId } from "@shared/lib/derived-id";
import type { TaskType } from "@shared/records/task";

import type { DemoLogin } from "./accounts";
import { getDemoDate, getDemoInstant } from "./dates";
import type { Demo } from "./demo";
import type { SceneName } from "./photo-scenes/draw-scene";
import type { DemoStandName } from "./stand-list";

type Completion = [
  dayOffset: number,
  login: DemoLogin,
  scene: SceneName,
  cornLbs?: number,
];

interface DemoTask {
  type: TaskType;
  title: string;
  /** Of the first task, if it repeats. */
  dueDayOffset: number;
  standName?: DemoStandName;
  assignee?: DemoLogin;
  repeatDays?: number;
  /** Oldest first. Each one after the first completes the successor of the one before. */
  completions?: Completion[];
}

const DEMO_TASKS: DemoTask[] = [
  {
    type: "feeder",
    title: "Fill the north feeder",
    standName: "North Feeder",
    dueDayOffset: -58,
    repeatDays: 21,
    assignee: "travis",
    completions: [
      [-58, "travis", "feeder", 400],
      [-37, "dale", "feeder", 250],
      [-16, "travis", "feeder", 250],
    ],
  },
  {
    type: "feeder",
    title: "Fill the tank feeder",
    standName: "Tank Feeder",
    dueDayOffset: -62,
    repeatDays: 30,
    completions: [
      [-63, "ray", "feeder", 300],
      [-32, "member", "feeder", 250],
    ],
  },
  {
    type: "camera",
    title: "Swap the card",
    standName: "Crossing",
    dueDayOffset: -22,
    repeatDays: 14,
    assignee: "manager",
    completions: [
      [-22, "manager", "trailCamera"],
      [-8, "manager", "trailCamera"],
    ],
  },
  {
    type: "plot",
    title: "Fertilize the oats",
    standName: "Oat Patch",
    dueDayOffset: -25,
    completions: [[-26, "marisol", "foodPlot"]],
  },
  {
    type: "road",
    title: "Trim the shooting lanes",
    standName: "Sendero",
    dueDayOffset: -4,
    completions: [[-5, "dale", "lane"]],
  },
  {
    type: "repair",
    title: "Replace the straps",
    standName: "Live Oak",
    dueDayOffset: 0,
    assignee: "member",
  },
  { type: "road", title: "Cut the oak off the creek road", dueDayOffset: 2 },
  {
    type: "repair",
    title: "Fix the door latch",
    standName: "Windmill",
    dueDayOffset: 12,
    assignee: "owner",
  },
  {
    type: "other",
    title: "Refill the propane",
    standName: "Main Camp",
    dueDayOffset: 18,
    assignee: "member",
    repeatDays: 45,
  },
];

async function seedTask(
  demo: Demo,
  { dueDayOffset, standName, assignee, completions = [], ...fields }: DemoTask,
): Promise<void> {
  let id: string = randomUUID();
  await demo.sendMutation(
    demo.users.owner,
    "task.create",
    {
      ...fields,
      id,
      dueDate: getDemoDate(dueDayOffset),
      standId: standName && demo.getStandId(standName),
      assigneeId: assignee && demo.users[assignee].id,
    },
    getDemoInstant(dueDayOffset - 21, "20:00"),
  );

  for (const [dayOffset, login, scene, cornLbs] of completions) {
    const mediaId = randomUUID();
    await demo.sendMutation(
      demo.users[login],
      "task.complete",
      { id, mediaId, cornLbs },
      getDemoInstant(dayOffset, "12:20"),
    );
    await demo.uploadPhoto(demo.users[login], mediaId, scene);
    id = deriveId(id);
  }
}

export async function seedTasks(demo: Demo): Promise<void> {
  for (const task of DEMO_TASKS) await seedTask(demo, task);
}
