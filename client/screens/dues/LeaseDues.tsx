import { useState, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { SearchInput } from "@/components/SearchInput";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useCanManage, useLease, useRecords } from "@/hooks/use-lease";
import { matchesSearchQuery } from "@/lib/text-search";
import { useStackNavigation } from "@/navigation/stack";

import { getBalanceCents, listMemberBalances } from "./balances";
import { BalanceTable } from "./BalanceTable";
import { SeasonSummary } from "./SeasonSummary";
import { useBalances } from "./use-balances";

const MAX_ROW_COUNT_WITHOUT_SEARCH = 12;

function NoDuesState(): ReactElement {
  const navigation = useStackNavigation();
  const canManage = useCanManage();

  return (
    <EmptyState
      illustration="dues"
      title="No dues set yet"
      message="Set one amount for everyone, then record payments as they come in."
      action={
        canManage
          ? { label: "Set dues", onPress: () => navigation.navigate("SetDues") }
          : undefined
      }
    />
  );
}

/** A manager's view: every member's balance, one season at a time. */
export function LeaseDues(): ReactElement {
  const lease = useLease();
  const memberships = useRecords("memberships");
  const balances = useBalances();
  const [selectedSeason, setSelectedSeason] = useState<string | null>(null);
  const [filter, setFilter] = useState<"all" | "unpaid">("all");
  const [query, setQuery] = useState("");
  const season = selectedSeason ?? lease.season;
  const hasDues = balances.some((balance) => balance.season === season);
  const rows = hasDues
    ? listMemberBalances(balances, memberships, season, lease.season)
    : [];
  const unpaidRows = rows.filter((row) => getBalanceCents(row) > 0);
  const visibleRows = (filter === "unpaid" ? unpaidRows : rows).filter(
    ({ membership }) => matchesSearchQuery(membership.displayName, query),
  );

  function handleSeasonChange(nextSeason: string): void {
    setSelectedSeason(nextSeason);
    setQuery("");
  }

  function renderEmptyState(): ReactElement {
    if (!hasDues) return <NoDuesState />;
    return query ? (
      <EmptyState
        illustration="dues"
        title="Nobody by that name"
        message="Check the spelling, or clear the search."
      />
    ) : (
      <EmptyState illustration="dues" title="Everyone has paid" />
    );
  }

  return (
    <BalanceTable
      balances={visibleRows}
      emptyState={renderEmptyState()}
      header={
        <>
          {balances.length > 0 && (
            <SeasonSummary
              balances={balances}
              season={season}
              onSeasonChange={handleSeasonChange}
            />
          )}
          {hasDues && (
            <SegmentedControl
              options={[
                { value: "all", label: "Everyone" },
                {
                  value: "unpaid",
                  label: "Unpaid",
                  badgeCount: unpaidRows.length,
                },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
          {rows.length > MAX_ROW_COUNT_WITHOUT_SEARCH && (
            <SearchInput
              label="Search by name"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
    />
  );
}
