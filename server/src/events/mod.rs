//! What every part of a raffle needs of its event: the state, locks and notifications.
//! See docs/events.md.

mod announcements;
mod audience;
mod dday;
mod errors;
mod locks;
mod models;

use crate::jobs::JobRegistry;
use crate::notifications::FanOutJob;

pub use announcements::{EventHeading, notify_audience};
pub use audience::AudienceGroup;
pub use locks::{LockedEvent, lock_event, lock_owned_event, require_owned_event};
pub use models::{EventState, EventSummary, FulfillmentMethod, PrizeKind};

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<FanOutJob<audience::EventAudience>>();
}
