import type { Coordinate } from "@shared/records/base";

export interface BoundaryDraft {
  vertices: Coordinate[];
  /** Earlier values of `vertices`, oldest first. */
  history: Coordinate[][];
  selectedIndex: number | null;
}

export type DraftAction =
  | { type: "pressMap"; coordinate: Coordinate }
  | { type: "pressVertex"; index: number }
  | { type: "removeVertex"; index: number }
  | { type: "insertVertexAfter"; index: number }
  | { type: "undo" };

export function createDraft(vertices: Coordinate[]): BoundaryDraft {
  return { vertices, history: [], selectedIndex: null };
}

function spliceVertices(
  draft: BoundaryDraft,
  index: number,
  deleteCount: number,
  ...insertedVertices: Coordinate[]
): BoundaryDraft {
  const vertices = [...draft.vertices];
  vertices.splice(index, deleteCount, ...insertedVertices);
  return {
    vertices,
    history: [...draft.history, draft.vertices],
    selectedIndex: null,
  };
}

/** Splits the edge that starts at `index`, and selects the new vertex so that the next press moves it. */
function insertVertexAfter(draft: BoundaryDraft, index: number): BoundaryDraft {
  const start = draft.vertices[index];
  const end = draft.vertices[(index + 1) % draft.vertices.length];
  if (!start || !end) return draft;
  const midpoint = {
    lat: (start.lat + end.lat) / 2,
    lng: (start.lng + end.lng) / 2,
  };
  return {
    ...spliceVertices(draft, index + 1, 0, midpoint),
    selectedIndex: index + 1,
  };
}

export function reduceDraft(
  draft: BoundaryDraft,
  action: DraftAction,
): BoundaryDraft {
  const { vertices, history, selectedIndex } = draft;
  switch (action.type) {
    case "pressMap":
      return selectedIndex === null
        ? spliceVertices(draft, vertices.length, 0, action.coordinate)
        : spliceVertices(draft, selectedIndex, 1, action.coordinate);
    case "pressVertex":
      return {
        ...draft,
        selectedIndex: action.index === selectedIndex ? null : action.index,
      };
    case "removeVertex":
      return spliceVertices(draft, action.index, 1);
    case "insertVertexAfter":
      return insertVertexAfter(draft, action.index);
    case "undo":
      return {
        vertices: history.at(-1) ?? vertices,
        history: history.slice(0, -1),
        selectedIndex: null,
      };
  }
}
