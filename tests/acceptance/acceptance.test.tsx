// Jest loads the whole app for each test file and platform, so the checks share one file.
import './logging.checks'
import './charts.checks'
import './heart-rate.checks'
import './calendar.checks'
import './reminders.checks'
import './membership.checks'
import './backup.checks'
