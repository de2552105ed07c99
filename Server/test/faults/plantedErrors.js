const planted = (book, statement, named) => ({ book, statement, named });

const HOLDER_OF_SEVEN = `(select member_id from subscriptions where plan_id = 'seven')`;

const copyOfCharges = (kind) => `
  insert into charges (member_id, kind, amount, lines, status, effect, created_at)
  select member_id, kind, amount, lines, status, effect, created_at from charges
  where kind = '${kind}' and status = 'paid'`;

/** For each of the audit's checks, a statement that spoils the books, and what it should say. */
export const PLANTED_ERRORS = {
  'stock changed without its ledger': planted(
    'garments',
    'update item_sizes set stock = stock + 1',
    /has 6 on the shelf, but its ledger adds up to 5/,
  ),
  'a ledger row that does not follow from the last': planted(
    'garments',
    `update stock_ledger set stock_after = 9 where reason = 'cleaned'`,
    /moves 4 by 1, but ends at 9/,
  ),
  'a piece that shipped without leaving the shelf': planted(
    'garments',
    `update stock_ledger set reason = 'count' where reason = 'shipped'`,
    /should have taken 1 .* The ledger has 0 and/,
  ),
  'a retired garment that went back on the shelf': planted(
    'garments',
    `update return_items set retired = true where condition = 'good'`,
    /put back 0\. The ledger has 1 and 1/,
  ),
  'a piece returned with no return': planted(
    'garments',
    `update shipment_items set state = 'returned' where state = 'out'`,
    /is returned\. Returns: 0 on the way, 0 arrived/,
  ),
  'a piece still out of a canceled box': planted(
    'garments',
    `update shipment_items set state = 'out' where state = 'canceled'`,
    /\(canceled\) is out/,
  ),
  'a shipment that does not follow its return': planted(
    'garments',
    `update shipments set status = 'delivered' where status = 'return_started'`,
    /is delivered, but its latest return is started/,
  ),
  'an empty box': planted(
    'garments',
    `delete from shipment_items where state = 'canceled'`,
    /has no pieces/,
  ),
  'more pieces out than slots': planted(
    'slots',
    `update subscriptions set plan_id = 'four' where member_id = ${HOLDER_OF_SEVEN}`,
    /has 7 pieces out, with slots for 4/,
  ),
  'a box that was not counted': planted(
    'slots',
    'update subscriptions set swaps_used_this_period = 0',
    /has had 1 boxes this period, but 0 are counted/,
  ),
  'two boxes in a month': planted(
    'slots',
    `update subscriptions set swaps_used_this_period = 2 where member_id = ${HOLDER_OF_SEVEN}`,
    /used 2 boxes this period, on a plan that gave her 1/,
  ),
  'an owed box that she could not ship': planted(
    'slots',
    `update subscriptions set boxes_owed = 1 where member_id = ${HOLDER_OF_SEVEN}`,
    /is owed 1 boxes, but can ship only 0 this period/,
  ),
  'a box owed for no reason': planted(
    'slots',
    `update subscriptions set boxes_owed = 9, extra_shipments = 9 where member_id = ${HOLDER_OF_SEVEN}`,
    /is owed 9 boxes and has had 0 more, but we lost or canceled \d/,
  ),
  'a receipt that does not add up': planted(
    'charges',
    `update charges set lines = '[]' where kind = 'purchase'`,
    /is for 19900 cents, but its lines add up to 0/,
  ),
  'a month at another plan’s price': planted(
    'charges',
    'update charges set amount = 11900 where amount = 7900',
    /took 11900 cents for a month of plan four/,
  ),
  'an upgrade at the full price': planted(
    'charges',
    `update charges set amount = 11900 where kind = 'proration'`,
    /took 11900 cents for an upgrade from plan four to plan seven/,
  ),
  'an upgrade charged twice': planted(
    'charges',
    copyOfCharges('proration'),
    /from plan seven to plan seven/,
  ),
  'a renewal charged twice': planted('charges', copyOfCharges('renewal'), /she had paid until/),
  'a plan that she did not pay for': planted(
    'charges',
    `update subscriptions set plan_id = 'unlimited' where member_id = ${HOLDER_OF_SEVEN}`,
    /has plan unlimited .* but paid for plan seven/,
  ),
  'a period that she did not pay for': planted(
    'charges',
    `update subscriptions set current_period_end = '2026-09-15T12:00Z'`,
    /to 2026-09-1.* but paid for/,
  ),
  'a purchase at another price than its charge': planted(
    'purchases',
    'update purchases set price = 1',
    /\(paid, 1 cents\) does not match charge/,
  ),
  'a purchase charged twice': planted('purchases', copyOfCharges('purchase'), /Purchase none/),
  'a piece paid for and still out': planted(
    'purchases',
    `update shipment_items set state = 'out' where state = 'purchased'`,
    /is out, and purchase \S+ paid for it/,
  ),
  'a piece sold for nothing': planted(
    'purchases',
    `update shipment_items set state = 'purchased' where state = 'out'`,
    /no purchase paid for it/,
  ),
  'a purchase from another member’s box': planted(
    'purchases',
    `update purchases set member_id = ${HOLDER_OF_SEVEN}`,
    /another member’s shipment/,
  ),
  'money taken for a failed charge': planted(
    'gateway',
    `update local_gateway_payments set outcome = 'paid' where outcome = 'declined'`,
    /is declined for \d+ cents here, and paid for/,
  ),
  'money taken with no charge': planted(
    'gateway',
    `insert into local_gateway_payments values (gen_random_uuid(), 500, 'paid')`,
    /is unknown here, and paid for 500 cents/,
  ),
  'a charge that the gateway never saw': planted(
    'gateway',
    'delete from local_gateway_payments where amount = 19900',
    /is paid for 19900 cents here, and unknown/,
  ),
  'another amount at the gateway': planted(
    'gateway',
    'update local_gateway_payments set amount = 1',
    /is paid for 7900 cents here, and paid for 1 cents/,
  ),
  'a charge left pending': planted(
    'gateway',
    `update charges set status = 'pending' where kind = 'purchase' and status = 'paid'`,
    /has been pending since/,
  ),
  'a wrong rating': planted(
    'tallies',
    'update items set rating_sum = 5 where rating_count = 1',
    /5 stars from 1 ratings, but has 4 from 1/,
  ),
  'a wrong count of likes': planted(
    'tallies',
    'update looks set like_count = 3',
    /like_count of 3/,
  ),
  'a wrong count of comments': planted('tallies', 'delete from comments', /comment_count of 1/),
  'a wrong trend': planted(
    'tallies',
    'update looks set recent_activity = 3',
    /recent_activity of 3/,
  ),
};
