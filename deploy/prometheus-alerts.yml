# Alerts to start from. docs/monitoring.md describes the figures.
groups:
  - name: visitor-sign
    rules:
      - alert: VisitorSignDown
        expr: up{job="visitor-sign"} == 0 or visitor_sign_database_up == 0
        for: 2m
        annotations:
          summary: The server or its database does not answer. Kiosks carry on, but nobody is alerted.
      - alert: VisitorSignBackup
        expr: max(visitor_sign_backup_failed) == 1 or max(visitor_sign_backup_overdue) == 1
        for: 15m
        annotations:
          summary: The daily backup has failed or is overdue.
      - alert: VisitorSignDiskLow
        expr: min by (folder) (visitor_sign_disk_free_bytes) < 1e9 + 2 * scalar(max(visitor_sign_backup_size_bytes))
        for: 15m
        annotations:
          summary: The disk of the {{ $labels.folder }} folder is nearly full.
      - alert: VisitorSignErrors
        expr: sum(rate(visitor_sign_requests_total{status=~"5.."}[5m])) > 0
        for: 10m
        annotations:
          summary: Requests keep failing. The log has their routes and errors.
      - alert: VisitorSignMessagesLate
        expr: max(visitor_sign_message_delay_seconds) > 300
        for: 5m
        annotations:
          summary: Messages are queued and not going out.
      - alert: VisitorSignMessagesFailing
        expr: >
          max by (channel) (visitor_sign_messages{status="failed"})
          unless max by (channel) (visitor_sign_messages{status="failed"})
          <= max by (channel) (visitor_sign_messages{status="failed"} offset 15m)
        annotations:
          summary: Messages by {{ $labels.channel }} have failed. Diagnostics says why.
      - alert: VisitorSignKioskSilent
        expr: max(visitor_sign_kiosks{state="silent"}) > 0
        for: 15m
        annotations:
          summary: A kiosk is out of touch, so its visitors are missing from the fire list.
      - alert: VisitorSignKioskRefused
        expr: max(visitor_sign_kiosk_records{state="refused"}) > 0
        for: 15m
        annotations:
          summary: A kiosk holds records that the server refused. Diagnostics lists them.
