from underhook.core.schemas import ApiModel


class ModelConsentRequest(ApiModel):
    has_consented: bool


class ModelAccessResponse(ApiModel):
    is_configured: bool
    has_consented: bool
