const HOUR_MS = 3_600_000;
const SEOUL_MS = 9 * HOUR_MS;

function monthsAfter(time, months) {
  const wall = new Date(time + SEOUL_MS);
  const day = wall.getUTCDate();
  wall.setUTCMonth(wall.getUTCMonth() + months + 1, 0);
  return wall.setUTCDate(Math.min(day, wall.getUTCDate())) - SEOUL_MS;
}

/** One viewer's money and access as the rules state them, with no database, provider or code of the server. */
export class Model {
  now;
  /** By id. An order's `money` is `none` until word of a payment arrives, then `kept` or `returned`. */
  orders = new Map();
  /** The paid months of the pass, in order: `{ orderId, start, end, origin, count }`. */
  months = [];
  renewing = false;

  constructor(now) {
    this.now = now;
  }

  get passEnd() {
    return this.months.at(-1)?.end ?? 0;
  }

  holds(item) {
    if (item === 'pass') return this.passEnd > this.now;
    return [...this.orders.values()].some((order) => order.item === item && order.money === 'kept');
  }

  checkOut(orderId, item) {
    if (!this.orders.has(orderId)) this.orders.set(orderId, { item, money: 'none' });
    if (item === 'pass') this.renewing = false;
  }

  /** The id of the order that was made to extend the pass from its present end. */
  get renewalId() {
    return [...this.orders.keys()].find((id) => this.orders.get(id).renews === this.passEnd);
  }

  get renewalIsDue() {
    const earlier = this.orders.get(this.renewalId);
    const mayTry = !earlier || (earlier.money === 'none' && this.now >= earlier.retryAt);
    return this.renewing && this.holds('pass') && this.passEnd - this.now <= 24 * HOUR_MS && mayTry;
  }

  tryRenewal(orderId, declined) {
    const retryAt = this.now + (declined ? 4 * HOUR_MS : HOUR_MS / 6);
    this.orders.set(orderId, { item: 'renewal', renews: this.passEnd, declined, retryAt, money: 'none' });
  }

  resume() {
    this.renewing = true;
    const renewal = this.orders.get(this.renewalId);
    if (renewal?.money === 'returned') renewal.renews = undefined;
  }

  awaits({ renews, declined }) {
    return this.renewing && renews === this.passEnd && (this.holds('pass') || !declined);
  }

  hearOfPayment(orderId, inFull) {
    const order = this.orders.get(orderId);
    if (order.money !== 'none') return;
    const wanted = order.item === 'renewal' ? this.awaits(order) : !this.holds(order.item);
    order.money = inFull && wanted ? 'kept' : 'returned';
    if (order.money === 'kept' && ['pass', 'renewal'].includes(order.item)) {
      this.addMonth(orderId);
      this.renewing = true;
    }
  }

  hearOfRefund(orderId) {
    this.orders.get(orderId).money = 'returned';
    const index = this.months.findIndex((month) => month.orderId === orderId && month.end > this.now);
    if (index < 0) return;
    const [refunded, following] = this.months.splice(index);
    if (refunded.start <= this.now) this.months = [];
    if (following) this.addMonth(following.orderId);
    else this.renewing = false;
  }

  addMonth(orderId) {
    const {
      origin,
      count,
      end: start,
    } = this.holds('pass') ? this.months.at(-1) : { origin: this.now, count: 0, end: this.now };
    this.months.push({ orderId, start, end: monthsAfter(origin, count + 1), origin, count: count + 1 });
  }
}
