import { useState } from 'react';
import type { LimitOrder } from '../../api/generated';
import { LimitOrderListItem } from './LimitOrderListItem';
import { LimitOrderSheet } from './LimitOrderSheet';

type LimitOrderListProps = { orders: LimitOrder[]; onEdit: (order: LimitOrder) => void };

export function LimitOrderList({ orders, onEdit }: LimitOrderListProps) {
  const [selectedOrder, setSelectedOrder] = useState<LimitOrder>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openOrder(order: LimitOrder) {
    setSelectedOrder(order);
    setIsSheetOpen(true);
  }

  function editOrder(order: LimitOrder) {
    setIsSheetOpen(false);
    onEdit(order);
  }

  return (
    <>
      {orders.map((order) => (
        <LimitOrderListItem key={order.id} order={order} onPress={() => openOrder(order)} />
      ))}
      {selectedOrder && (
        <LimitOrderSheet
          order={selectedOrder}
          // The sheet closes when its order fills or expires.
          isOpen={isSheetOpen && orders.some(({ id }) => id === selectedOrder.id)}
          onClose={() => setIsSheetOpen(false)}
          onEdit={() => editOrder(selectedOrder)}
        />
      )}
    </>
  );
}
