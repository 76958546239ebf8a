import { rebaseCart } from '@roadtill/core';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useToast } from '../../../hooks/index.js';
import { useClient } from '../../../store/index.js';
import { getCartKey, storeCart } from './storedCarts.js';

const mergeOrder = (cart, order) => (cart && order ? rebaseCart(cart, order) : cart);

/**
 * Holds the cart, restoring an unfinished one and storing every change. `cart` is undefined while it loads, and takes
 * in other users' changes to `editedOrder`.
 */
export function useStoredCart({ initialCart, orderId, editedOrder }) {
  const client = useClient();
  const toast = useToast();
  const [state, setState] = useState({ cart: undefined, isDirty: false, isRestored: false });
  // Two changes can come before a render, as when leaving a quantity field by tapping another stepper.
  const latestCartRef = useRef();
  const cartKey = getCartKey({ orderId, customerId: initialCart.customerId });

  useEffect(() => {
    function startEditing(storedCart) {
      latestCartRef.current = storedCart ?? initialCart;
      setState({ cart: latestCartRef.current, isDirty: Boolean(storedCart), isRestored: Boolean(storedCart) });
    }
    client.drafts.load(cartKey).then(startEditing, () => startEditing());
  }, [client, cartKey, initialCart]);

  const removeStoredCart = () => client.drafts.remove(cartKey);

  const updateCart = useCallback(
    (getNextCart) => {
      const isFirstChange = latestCartRef.current === initialCart;
      const cart = getNextCart(mergeOrder(latestCartRef.current, editedOrder));
      latestCartRef.current = cart;
      setState((current) => ({ ...current, cart, isDirty: true }));
      storeCart(client, cartKey, cart, { isNewOrder: !orderId && isFirstChange }).catch(toast.showError);
    },
    [client, toast, cartKey, orderId, initialCart, editedOrder],
  );

  async function resetCart() {
    await removeStoredCart();
    latestCartRef.current = initialCart;
    setState({ cart: initialCart, isDirty: false, isRestored: false });
  }

  const mergedCart = useMemo(() => mergeOrder(state.cart, editedOrder), [state.cart, editedOrder]);
  return { ...state, cart: mergedCart, cartKey, updateCart, resetCart, removeStoredCart };
}
