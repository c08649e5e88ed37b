-- While this is false, everyone who has seen the route through a link still has a valid one.
ALTER TABLE routes ADD COLUMN has_revoked_link boolean NOT NULL DEFAULT false;
