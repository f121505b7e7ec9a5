// What each step adds to `effort.work`, in about microseconds on Hermes 0.12. Changing one changes the plans.

/** Setting a job up, and finishing it. */
export const PER_ITEM_PREPARED = 25;
export const PER_SEAT = 9;
export const PER_RIG_MADE = 25;
export const PER_RIG_CONSIDERED = 0.6;
export const PER_ITEM_BOUNDED = 12;
export const PER_LOAD_EVALUATED = 60;
export const PER_PIECE_EVALUATED = 28;

/** Packing. A look is one space, item or neighbour examined. */
export const PER_TRIAL = 9;
export const PER_ITEM_PACKED = 3;
export const PER_PAIR_PACKED = 0.04;
export const PER_LOOK = 0.33;
export const PER_ADDITION_TRIED = 1;

/** Balancing. */
export const PER_WINDOW = 2;
export const PER_BLOCK = 1.2;
export const PER_BLOCK_VISITED = 0.25;
export const PER_BLOCK_PAIR = 0.06;

/** Searching. */
export const PER_ATTEMPT = 100;
export const PER_ITEM_ATTEMPTED = 1;
export const PER_SWEEP = 1.5;
export const PER_ITEM_VISITED = 0.25;
export const PER_EXCHANGE = 2;
export const PER_EJECTION_PAIR = 0.03;
export const PER_GATHER = 0.9;
export const PER_TRADE_PAIR = 0.08;
export const PER_REPLACE = 3;
export const PER_HOLE = 0.25;
export const PER_SUM = 0.12;
