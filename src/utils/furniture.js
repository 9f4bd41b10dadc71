import { LEVELS } from '../constants/options.js';

/** Returns the non-empty groups as [{ priority, items }], High first. */
export function groupByPriority(furniture) {
  return LEVELS.map(priority => ({
    priority,
    items: furniture.filter(item => item.priority === priority),
  })).filter(group => group.items.length > 0);
}
