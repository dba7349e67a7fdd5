/**
 * screenHistory.web.js
 * Puts the screen in the address's query, so that the browser's Back and
 * Reload work, on any static host.
 */

const RESTORED = [
  "New group",
  "Settings",
  "Activity",
  "Group settings",
  "Recently deleted",
];

export const screenHistory = {
  prefixes: [],
  getPathFromState({ routes, index = routes.length - 1 }) {
    const { name, params } = routes[index];
    const query = new URLSearchParams({
      ...(name !== "Groups" && { screen: name }),
      ...(params?.groupId && { group: params.groupId }),
    }).toString();
    return location.pathname + (query && `?${query}`);
  },
  getStateFromPath(path) {
    const query = new URLSearchParams(path.split("?")[1]);
    const [screen, groupId] = [query.get("screen"), query.get("group")];
    const params = groupId ? { groupId } : undefined;
    const routes = [
      { name: "Groups" },
      groupId && { name: "Board", params },
      RESTORED.includes(screen) && { name: screen, params },
    ];
    return { routes: routes.filter(Boolean) };
  },
};
