-- The log's order. With the other filters at the end, a scan passes over rows without reading them.
create index visits_newest on visits (org_id, created_at, seq, day_at);
create index visits_by_location on visits (location_id, created_at, seq, day_at, status);
create index visits_by_host on visits (host_id, created_at, seq, day_at, location_id, status);
create index visits_by_status on visits (org_id, status, created_at, seq, day_at, location_id, host_id)
  where status <> 'checked_out';
-- A host's past visits, in the order `latest`.
create index visits_past on visits (host_id, (case status when 'cancelled' then created_at else day_at end), seq)
  where status in ('checked_out', 'rejected', 'cancelled', 'expired');
-- Its two ends turn a range of days into a range of created_at.
create index visits_by_notice on visits (org_id, (day_at - created_at));

-- The filters and the 30-day period stand in the same index, so that a common word in a small selection reads few rows.
create index visits_search on visits using gin (
  search_terms, (array[location_id, host_id]), (array[status]),
  (array[floor(date_part('epoch', created_at at time zone 'UTC') / 2592000)::integer])
) with (fastupdate = off);

create index visits_checked_in on visits (location_id, checked_in_at) where checked_in_at is not null;
create index visit_events_feed on visit_events (location_id, at, seq) where in_feed;

create index visitors_with_id_number on visitors (org_id, id) where id_number_encrypted is not null;
