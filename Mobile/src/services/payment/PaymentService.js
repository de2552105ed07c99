import { sendOnce } from '../api/client';
import { failed, paid } from './paymentResult';

const PAYMENT_FAILED = 402;

/** The version that the app runs on: it buys pieces of one shipment through the server. */
export function createPaymentService(shipmentId) {
  return {
    /** Resolves to a paid or failed result. Rejects if the payment was never tried. */
    async charge(itemId, price) {
      try {
        const reply = await sendOnce('post', '/purchases', { shipmentId, itemId, price });
        return paid(reply.purchase);
      } catch (error) {
        if (error.status === PAYMENT_FAILED) return failed(error);
        throw error;
      }
    },
  };
}
