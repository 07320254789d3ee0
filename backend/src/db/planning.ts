/**
 * Set on every connection. Compiling a query takes far longer than any of ours runs. And the default page cost is
 * that of a spinning disk, which has the planner fetch and sort a whole list where an index holds the page in order.
 */
export const PLANNER_SETTINGS = 'set jit = off; set random_page_cost = 1.1';
