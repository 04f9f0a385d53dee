import type { ComponentProps, MouseEvent } from 'react';

import { buildRouteUrl, pushRoute, type StoryRoute } from '../data/routeStore';

interface StoryLinkProps extends ComponentProps<'a'> {
  route: StoryRoute;
}

export function StoryLink({ route, onClick, ...props }: StoryLinkProps) {
  function handleClick(event: MouseEvent<HTMLAnchorElement>): void {
    onClick?.(event);
    const opensElsewhere = event.metaKey || event.ctrlKey || event.shiftKey;
    if (!opensElsewhere) {
      event.preventDefault();
      pushRoute(route);
    }
  }

  return <a href={buildRouteUrl(route)} onClick={handleClick} {...props} />;
}
