/** Opens a route from a tab with any `params`, for a state that no link on a healthy device leads to. */
export function openRoute(page, name, params) {
  return page.getByRole('tablist').evaluate(
    (tabBar, route) => {
      let fiber = tabBar[Object.keys(tabBar).find((key) => key.startsWith('__reactFiber'))];
      while (!fiber.memoizedProps?.navigation) fiber = fiber.return;
      fiber.memoizedProps.navigation.navigate(route.name, route.params);
    },
    { name, params },
  );
}
