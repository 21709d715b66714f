create index visits_newest on visits (org_id, seq);
create index visits_by_host on visits (host_id, seq);
create index visits_by_day on visits (location_id, day_at);
create index visits_search on visits using gin (search_terms) with (fastupdate = off);
