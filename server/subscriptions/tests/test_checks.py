from subscriptions.checks import check_mail_settings


def test_start_up_check_names_an_unusable_email_url(settings):
    settings.EMAIL_URL, settings.EMAIL_HOST = "mail.example.org", ""

    assert "EMAIL_URL must be" in check_mail_settings()[0].msg
