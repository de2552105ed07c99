-- The gateway that a charge went through, so that the audit asks the right one after a switch.
alter table charges add column gateway text not null default 'local';
create index charges_through_real_gateways on charges (gateway) where gateway <> 'local';
