import { accountScreens } from "@/screens/account/routes";
import {
  documentBrowseScreens,
  documentFullScreens,
} from "@/screens/documents/routes";
import { leaseHomeScreens } from "@/screens/lease-home/routes";
import { mapBrowseScreens, mapFullScreens } from "@/screens/map/routes";
import { memberScreens } from "@/screens/members/routes";
import { safetyScreens } from "@/screens/safety/routes";
import { standBrowseScreens, standFullScreens } from "@/screens/stands/routes";
import { taskBrowseScreens, taskFullScreens } from "@/screens/tasks/routes";
import { whosInFullScreens, whosInScreens } from "@/screens/whos-in/routes";

/** Registered in every tab's stack, so they open under the tab bar, and in the root stack, so `fullScreens` can open them. */
export const browseScreens = (
  <>
    {whosInScreens}
    {mapBrowseScreens}
    {standBrowseScreens}
    {leaseHomeScreens}
    {memberScreens}
    {documentBrowseScreens}
    {taskBrowseScreens}
  </>
);

/** Registered only in the root stack, so they cover the tab bar. */
export const fullScreens = (
  <>
    {whosInFullScreens}
    {safetyScreens}
    {mapFullScreens}
    {standFullScreens}
    {taskFullScreens}
    {documentFullScreens}
    {accountScreens}
  </>
);
