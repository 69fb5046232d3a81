import {
  accountScreens,
  leaseDeletionFullScreens,
} from "@/screens/account/routes";
import { chatBrowseScreens, chatFullScreens } from "@/screens/chat/routes";
import {
  documentBrowseScreens,
  documentFullScreens,
} from "@/screens/documents/routes";
import { duesBrowseScreens, duesFullScreens } from "@/screens/dues/routes";
import { emergencyFullScreens } from "@/screens/emergency/routes";
import {
  harvestBrowseScreens,
  harvestFullScreens,
} from "@/screens/harvests/routes";
import { leaseHomeBrowseScreens } from "@/screens/lease-home/routes";
import { mapBrowseScreens, mapFullScreens } from "@/screens/map/routes";
import { memberBrowseScreens } from "@/screens/members/routes";
import { reminderFullScreens } from "@/screens/reminders/routes";
import { reservationBrowseScreens } from "@/screens/reservations/routes";
import {
  settingsBrowseScreens,
  settingsFullScreens,
} from "@/screens/settings/routes";
import { standBrowseScreens, standFullScreens } from "@/screens/stands/routes";
import { subscriptionFullScreens } from "@/screens/subscription/routes";
import { syncFullScreens } from "@/screens/sync/routes";
import { taskBrowseScreens, taskFullScreens } from "@/screens/tasks/routes";
import {
  whosInBrowseScreens,
  whosInFullScreens,
} from "@/screens/whos-in/routes";
import {
  workWeekendBrowseScreens,
  workWeekendFullScreens,
} from "@/screens/work-weekends/routes";

/** Registered in every tab's stack, so they open under the tab bar, and in the root stack, so `fullScreens` can open them. */
export const browseScreens = (
  <>
    {whosInBrowseScreens}
    {mapBrowseScreens}
    {standBrowseScreens}
    {leaseHomeBrowseScreens}
    {memberBrowseScreens}
    {duesBrowseScreens}
    {harvestBrowseScreens}
    {workWeekendBrowseScreens}
    {chatBrowseScreens}
    {settingsBrowseScreens}
    {reservationBrowseScreens}
    {documentBrowseScreens}
    {taskBrowseScreens}
  </>
);

/** Registered only in the root stack, so they cover the tab bar. */
export const fullScreens = (
  <>
    {whosInFullScreens}
    {emergencyFullScreens}
    {syncFullScreens}
    {reminderFullScreens}
    {mapFullScreens}
    {standFullScreens}
    {taskFullScreens}
    {documentFullScreens}
    {settingsFullScreens}
    {chatFullScreens}
    {workWeekendFullScreens}
    {harvestFullScreens}
    {duesFullScreens}
    {subscriptionFullScreens}
    {accountScreens}
    {leaseDeletionFullScreens}
  </>
);
