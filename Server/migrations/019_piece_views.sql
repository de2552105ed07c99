-- Each piece of every shipment, with its member.
create view pieces as
select piece.shipment_id, piece.item_id, piece.size, piece.position, piece.state,
  box.member_id, box.seq as shipment_seq, box.status as shipment_status
from shipment_items piece join shipments box on box.id = piece.shipment_id;

-- Those that take one of a member's slots, and where each is.
create view pieces_out as
select piece.shipment_id, piece.item_id, piece.state, piece.member_id,
  case when sent.item_id is not null then r.created_at end as return_started_at,
  case
    when sent.item_id is not null then 'returning'
    when piece.shipment_status in ('queued', 'packing') then 'at_warehouse'
    when piece.shipment_status = 'shipped' then 'in_transit'
    else 'at_home'
  end as location
from pieces piece
left join returns r on r.shipment_id = piece.shipment_id and r.status = 'started'
left join return_items sent on (sent.return_id, sent.item_id) = (r.id, piece.item_id)
where piece.state in ('out', 'kept');
