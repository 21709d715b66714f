-- Groups and series put many dates ahead, which the expiry sweep must not read each minute.
create index visits_by_expiry on visits (scheduled_end) where status = 'invited';
